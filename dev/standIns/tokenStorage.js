export { keyValueStorage as tokenStorage } from '../../src/services/keyValueStorage';
