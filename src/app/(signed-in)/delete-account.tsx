export { AccountDeletion as default } from '@/components/account/AccountDeletion';
