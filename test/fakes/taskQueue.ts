/** A deferred task runs only when the test calls `runDeferredTasks`. */
export function createFakeTaskQueue() {
  const tasks = new Set();
  return {
    deferTask(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    async runDeferredTasks() {
      const dueTasks = [...tasks];
      tasks.clear();
      await Promise.all(dueTasks.map(task => task()));
    },
  };
}
