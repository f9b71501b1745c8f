import { enrolledAccountApi, staffApi } from '../../http';
import { getStudentHome } from './getStudentHome';
import { getTutorHome } from './getTutorHome';

export const homeRoutes = {
  getTutorHome: staffApi.home.getTutorHome.handler(({ context }) => getTutorHome(context)),
  getStudentHome: enrolledAccountApi.home.getStudentHome.handler(({ context }) => getStudentHome(context)),
};
