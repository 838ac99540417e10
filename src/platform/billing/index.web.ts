export { createTestBilling as createBilling } from './testBilling';
