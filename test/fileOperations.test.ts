import { setTimeout } from 'node:timers/promises';
import { trackFileOperations, waitForFileOperations } from './fileOperations';

it('waits for an operation that starts after an earlier one ends', async () => {
  const writtenPaths = [];
  const service = trackFileOperations({
    async writeFile(path) {
      await setTimeout(5);
      writtenPaths.push(path);
    },
  });
  void service.writeFile('first').then(() => service.writeFile('second'));

  await waitForFileOperations();

  expect(writtenPaths).toEqual(['first', 'second']);
});
