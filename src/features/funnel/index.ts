export { FunnelScreen } from './screens/FunnelScreen';
