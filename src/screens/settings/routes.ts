export type SettingsRoutes = {
  Settings: undefined;
  ExpiryWarning: undefined;
  DefaultVessel: undefined;
  Departments: undefined;
  DepartmentForm: { departmentId?: string };
  About: undefined;
};
