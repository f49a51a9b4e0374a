export { SubscriptionForm as default } from '@/components/forms/SubscriptionForm';
