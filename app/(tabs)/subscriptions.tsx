export { SubscriptionList as default } from '@/components/ui/subscriptions/SubscriptionList';
