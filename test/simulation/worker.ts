import { runSimulation } from './simulation';

// Answers each seed with the message of its failure, or with an empty string when it passes.
process.on('message', (seed: number) => {
  runSimulation(seed).then(
    () => process.send(''),
    (error) => process.send(String(error)),
  );
});
