import * as z from 'zod';

export const planSchema = z.enum(['basic', 'growth', 'enterprise']);
export type Plan = z.infer<typeof planSchema>;

const GIGABYTE = 1024 ** 3;

export const PLAN_LIMITS = {
  basic: { batches: 3, students: 50, storageBytes: GIGABYTE, videoMinutes: 300, teamMembers: 0 },
  growth: { batches: 20, students: 500, storageBytes: 20 * GIGABYTE, videoMinutes: 3_000, teamMembers: 3 },
  enterprise: {
    batches: 100,
    students: 5_000,
    storageBytes: 200 * GIGABYTE,
    videoMinutes: 20_000,
    teamMembers: 25,
  },
} satisfies Record<Plan, Record<string, number>>;

export type PlanFeature = 'analytics' | 'team' | 'aiSuggestions' | 'prioritySupport';

const FEATURES_BY_PLAN: Record<Plan, PlanFeature[]> = {
  basic: [],
  growth: ['analytics', 'team', 'aiSuggestions'],
  enterprise: ['analytics', 'team', 'aiSuggestions', 'prioritySupport'],
};

export function hasPlanFeature(plan: Plan, feature: PlanFeature): boolean {
  return FEATURES_BY_PLAN[plan].includes(feature);
}
