export { PaywallScreen as default } from '@/ui/paywall/paywall-screen';
