import BackgroundFetch from 'react-native-background-fetch';

/** The least that either system allows. */
const INTERVAL_MINUTES = 15;

export const background = {
  /** Runs the task whenever the system wakes the app. Call it once, while the bundle loads. */
  onWake(task: () => Promise<void>): void {
    const finish = (taskId: string) => BackgroundFetch.finish(taskId);
    async function run(taskId: string) {
      await Promise.allSettled([task()]);
      finish(taskId);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );
    BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => void run(taskId),
      finish,
    ).catch(() => {
      // The person has turned background refresh off. The open app and e-mail still reach them.
    });
  },
};
