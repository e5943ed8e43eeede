/** The generated API schemas, by name. */
import type { components, paths } from './schema';

type Schemas = components['schemas'];

export type AssignRequest = Schemas['AssignRequest'];
export type CancelRequest = Schemas['CancelRequest'];
export type ClientMessage = Schemas['ClientMessage'];
export type CompleteRequest = Schemas['CompleteRequest'];
export type CreatedIntakeKey = Schemas['CreatedIntakeKey'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Feature = Schemas['Feature'];
export type IntakeKeyCreate = Schemas['IntakeKeyCreate'];
export type IntakeKeySummary = Schemas['IntakeKeySummary'];
export type IssueCreate = Schemas['IssueCreate'];
export type IssueSource = Schemas['IssueSource'];
export type IssueSummary = Schemas['IssueSummary'];
export type KioskCreate = Schemas['KioskCreate'];
export type KioskSummary = Schemas['KioskSummary'];
export type KioskUpdate = Schemas['KioskUpdate'];
export type ManagedKiosk = Schemas['ManagedKiosk'];
export type ManagedUser = Schemas['ManagedUser'];
export type Member = Schemas['Member'];
export type NoteCreate = Schemas['NoteCreate'];
export type NotificationKind = Schemas['NotificationKind'];
export type NotificationPage = Schemas['NotificationPage'];
export type NotificationSummary = Schemas['NotificationSummary'];
export type NotifyPrefs = Schemas['NotifyPrefs'];
export type OrganizationSettings = Schemas['OrganizationSettings'];
export type Permission = Schemas['Permission'];
export type PhotoSummary = Schemas['PhotoSummary'];
export type PrinterCreate = Schemas['PrinterCreate'];
export type PrinterDetail = Schemas['PrinterDetail'];
export type PrinterStatus = Schemas['PrinterStatus'];
export type PrinterSummary = Schemas['PrinterSummary'];
export type PrinterUpdate = Schemas['PrinterUpdate'];
export type PriorityRequest = Schemas['PriorityRequest'];
export type Profile = Schemas['Profile'];
export type ProfileUpdate = Schemas['ProfileUpdate'];
export type Role = Schemas['Role'];
export type ServerEvent = Schemas['ServerEvent'];
export type ServerMessage = Schemas['ServerMessage'];
export type SettingsUpdate = Schemas['SettingsUpdate'];
export type TaskAction = Schemas['TaskAction'];
export type TaskCreate = Schemas['TaskCreate'];
export type TaskDetail = Schemas['TaskDetail'];
export type TaskPage = Schemas['TaskPage'];
export type TaskPriority = Schemas['TaskPriority'];
export type TaskScope = Schemas['TaskScope'];
export type TaskStatus = Schemas['TaskStatus'];
export type TaskSummary = Schemas['TaskSummary'];
export type TaskType = Schemas['TaskType'];
export type TaskUpdate = Schemas['TaskUpdate'];
export type TimelineAction = Schemas['TimelineAction'];
export type TimelineEntry = Schemas['TimelineEntry'];
export type TokenResponse = Schemas['TokenResponse'];
export type UserCreate = Schemas['UserCreate'];
export type UserUpdate = Schemas['UserUpdate'];

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

export type IntakeKeyList = ResponseBody<paths['/admin/intake-keys']['get']>;
export type ManagedKioskList = ResponseBody<paths['/admin/kiosks']['get']>;
export type ManagedUserList = ResponseBody<paths['/admin/users']['get']>;
export type MemberList = ResponseBody<paths['/users']['get']>;
export type PrinterList = ResponseBody<paths['/printers']['get']>;
