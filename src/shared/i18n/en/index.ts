/** The English catalog, assembled from the shared and per-feature files. */
import { admin } from './admin';
import { auth } from './auth';
import { common } from './common';
import { enums } from './enums';
import { errors } from './errors';
import { history } from './history';
import { navigation } from './navigation';
import { notes } from './notes';
import { notifications } from './notifications';
import { photos } from './photos';
import { printerDetail } from './printerDetail';
import { printers } from './printers';
import { scanner } from './scanner';
import { settings } from './settings';
import { taskDetail } from './taskDetail';
import { taskForm } from './taskForm';
import { tasks } from './tasks';
import { team } from './team';
import { time } from './time';

export const englishCatalog = {
  admin,
  auth,
  common,
  enums,
  errors,
  history,
  navigation,
  notes,
  notifications,
  photos,
  printerDetail,
  printers,
  scanner,
  settings,
  taskDetail,
  taskForm,
  tasks,
  team,
  time,
} as const;
