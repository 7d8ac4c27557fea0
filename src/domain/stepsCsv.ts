import { isGoalMet, type DayProgress } from './days';

function formatRow(day: DayProgress): string {
  return [day.date, day.steps, day.goal, day.steps === null ? null : isGoalMet(day)].join(',');
}

/** Returns one RFC 4180 row per day. An unknown count leaves `steps` and `goalMet` empty. */
export function formatStepsCsv(days: readonly DayProgress[]): string {
  return ['date,steps,goal,goalMet', ...days.map(formatRow), ''].join('\r\n');
}
