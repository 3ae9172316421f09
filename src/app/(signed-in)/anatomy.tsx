export { AnatomyScreen as default } from '@/components/anatomy/AnatomyScreen';
