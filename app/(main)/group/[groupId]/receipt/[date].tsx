export { ReceiptScreen as default } from '@/features/challenges/receipt/ReceiptScreen';
