import { configure } from '@testing-library/react-native';

// Opening the database and the first render take more than the default second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
