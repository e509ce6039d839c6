import * as z from 'zod/mini';

export const TEXT_SCALES = [0.85, 1, 1.2, 1.4] as const;
export const ERA_ORDERS = ['unstudiedFirst', 'shuffled'] as const;
export const ERA_SET_SIZES = [10, 20, 'all'] as const;

export const settingsSchema = z.object({
  autoExplain: z.boolean(),
  textScale: z.number().check(z.gte(0.85), z.lte(1.4)),
  analyticsEnabled: z.boolean(),
  eraOrder: z.enum(ERA_ORDERS),
  eraSetSize: z.literal(ERA_SET_SIZES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  autoExplain: true,
  textScale: 1,
  analyticsEnabled: true,
  eraOrder: 'unstudiedFirst',
  eraSetSize: 10,
};
