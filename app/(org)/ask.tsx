export { AskScreen as default } from '@/components/ask/ask-screen';
