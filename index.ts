// Themes must be registered before any route's style sheet is created.
import './theme/register';
import 'expo-router/entry';
