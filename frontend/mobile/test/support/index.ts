export { fireEvent, screen, within } from '@testing-library/react-native';
export * from './actions';
export * from './office';
export * from './phone';
