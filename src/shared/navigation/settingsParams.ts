export type SettingsParams = {ClientList: undefined};
