import {z} from 'zod';
import {companySettingsSchema} from '../accounts/company.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {dateSchema, idSchema} from '../common/schemas.ts';
import {zoneEndpoints} from './zone.ts';

/** What a change of settings does to shipments that wait for a route. */
const settingEffectSchema = z.object({
  type: z.enum([
    'zone_changed',
    'zone_removed',
    'attempt_limit_lowered',
    'attempt_limit_raised',
    'today_moved_forward',
    'today_moved_back',
  ]),
  shipmentCount: z.int(),
  /** The current date after a change of the company. */
  today: dateSchema.optional(),
});
export type SettingEffect = z.output<typeof settingEffectSchema>;

const previewSchema = z.object({effects: z.array(settingEffectSchema)});

const zoneProposalSchema = zoneEndpoints.update.body
  .pick({postalCodes: true, polygon: true, active: true})
  .extend({
    /** Absent for a new zone. */
    id: idSchema.optional(),
  });
export type ZoneProposal = z.output<typeof zoneProposalSchema>;

export const settingPreviewEndpoints = {
  previewZone: {
    method: 'post',
    path: '/zone-preview',
    summary:
      'Count the shipments that a new, changed or deactivated zone would move; nothing is saved',
    permission: 'editSettings',
    body: zoneProposalSchema,
    response: previewSchema,
  },
  previewCompany: {
    method: 'post',
    path: '/company/preview',
    summary:
      'Count the shipments that another time zone or attempt limit would affect; nothing is saved',
    permission: 'editSettings',
    body: companySettingsSchema
      .pick({timeZone: true, maxAttempts: true})
      .partial(),
    response: previewSchema,
  },
} as const satisfies EndpointGroup;
