import type {
  Client,
  FailureReason,
  Instruction,
  User,
  Webhook,
  Zone,
} from '@tramo/domain';

export type BillingOwner = {
  type: 'company' | 'client';
  id: string;
  name: string;
};

/** A form starts from the record that its list shows. Without one, it creates a record. */
export type SettingsParams = {
  CompanyForm: undefined;
  DistanceRuleForm: undefined;
  WorkingHoursForm: undefined;
  BillingDetailsForm: BillingOwner;
  ClientList: undefined;
  ClientForm: {client?: Client};
  ZoneList: undefined;
  ZoneForm: {zone?: Zone};
  UserList: undefined;
  UserForm: {user?: User};
  InstructionList: undefined;
  InstructionForm: {instruction?: Instruction};
  FailureReasonList: undefined;
  FailureReasonForm: {reason?: FailureReason};
  ChangePassword: undefined;
  ApiKeyList: undefined;
  ApiKeyForm: undefined;
  WebhookList: undefined;
  WebhookForm: undefined;
  WebhookDetail: {webhook: Webhook};
  Activity: undefined;
  Retention: undefined;
};
