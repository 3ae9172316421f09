export { ReviewScreen as default } from '@/components/study/ReviewScreen';
