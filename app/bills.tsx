export { AllBillsScreen as default } from '../src/features/all-bills/all-bills-screen';
