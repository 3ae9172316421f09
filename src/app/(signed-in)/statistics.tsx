export { StatisticsScreen as default } from '@/components/study/StatisticsScreen';
