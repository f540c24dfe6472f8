/** Without `id`, the form creates a record. */
type RecordFormParams = {id?: string};

export type SettingsParams = {
  CompanyForm: undefined;
  DistanceRuleForm: undefined;
  ClientList: undefined;
  ClientForm: RecordFormParams;
  ZoneList: undefined;
  ZoneForm: RecordFormParams;
  UserList: undefined;
  UserForm: RecordFormParams;
  InstructionList: undefined;
  InstructionForm: RecordFormParams;
  FailureReasonList: undefined;
  FailureReasonForm: RecordFormParams;
  ChangePassword: undefined;
};
