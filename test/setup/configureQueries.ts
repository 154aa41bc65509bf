import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// Opening the database and the first render take more than the default second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup, which runs after this one, first lets timers fire outside `act`.
afterEach(cleanupAsync);
