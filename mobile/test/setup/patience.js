import { configure } from '@testing-library/react-native';

// The first render compiles much of React Native, which is slow on a busy machine.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 20_000 });

// React records a stack for each element that it makes, and Jest would have each go 100 frames deep.
Error.stackTraceLimit = 10;
