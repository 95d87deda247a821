import { advanceTime, press } from '@/test/support/launchApp';

/** A task starts one frame after the press, so that its progress is drawn first. */
export function finishTask() {
  return advanceTime(100);
}

export async function pressAndFinishTask(name: string, role = 'button') {
  await press(name, role);
  await finishTask();
}
