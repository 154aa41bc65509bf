import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// Opening the database and the first render take more than the default second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// React Query notifies components from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notifyObserver) => act(notifyObserver));
