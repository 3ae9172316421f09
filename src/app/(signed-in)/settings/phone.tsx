export { PhoneNumberScreen as default } from '@/components/account/PhoneNumberScreen';
