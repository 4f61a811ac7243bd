import NoticesScreen from './NoticesScreen';
import { NoticeToasts } from './NoticeToasts';

const roles = ['customer', 'mechanic', 'admin'];

export default [{ name: 'Notices', path: 'notices', roles, screen: NoticesScreen }];

export const companions = [{ roles, component: NoticeToasts }];
