// Both must come before the router: the themes for its routes' style sheets, the guard for its history listener.
import './theme/register';
import './platform/browserExits';
import 'expo-router/entry';
