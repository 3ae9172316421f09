export { SummariesScreen as default } from '@/components/summaries/SummariesScreen';
