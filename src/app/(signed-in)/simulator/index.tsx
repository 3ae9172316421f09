export { ScenarioListScreen as default } from '@/components/simulator/ScenarioListScreen';
