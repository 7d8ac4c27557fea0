import { parseWholeNumber } from './wholeNumbers';

type GoalKind = 'daily' | 'weekly';

export interface Goals {
  dailyGoal: number;
  weeklyGoal: number;
}

export const DEFAULT_GOALS: Goals = { dailyGoal: 7_000, weeklyGoal: 49_000 };

const GOAL_LIMITS: Record<GoalKind, { min: number; max: number }> = {
  daily: { min: 500, max: 100_000 },
  weekly: { min: 3_500, max: 700_000 },
};

/** `message` is text for the user. */
type GoalParseResult = { isValid: true; goal: number } | { isValid: false; message: string };

export function parseGoal(text: string, kind: GoalKind): GoalParseResult {
  const goal = parseWholeNumber(text);
  if (goal === null) {
    const example = DEFAULT_GOALS[`${kind}Goal`].toLocaleString();
    return { isValid: false, message: `Enter a whole number of steps, like ${example}.` };
  }
  const { min, max } = GOAL_LIMITS[kind];
  if (goal < min || goal > max) {
    const range = `${min.toLocaleString()} and ${max.toLocaleString()}`;
    return { isValid: false, message: `Choose a ${kind} goal between ${range} steps.` };
  }
  return { isValid: true, goal };
}
