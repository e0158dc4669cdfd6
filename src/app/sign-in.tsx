export { EntryForm as default } from '@/components/account/EntryForm';
