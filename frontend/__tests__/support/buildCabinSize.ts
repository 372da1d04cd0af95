export { buildCabinSize } from './factories';
