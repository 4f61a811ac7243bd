import { SIGNED_IN } from '../../platform/http/access.js';
import { nothing } from '../../platform/http/answers.js';
import { copyOfMyData } from './data-copy.js';
import { deleteAccount } from './deletion.js';

export default [
  {
    method: 'GET',
    url: '/me/data',
    summary: 'Download a copy of my data',
    access: SIGNED_IN,
    produces: 'application/json',
    handle: copyOfMyData,
  },
  {
    method: 'DELETE',
    url: '/me',
    summary: 'Delete my account',
    access: SIGNED_IN,
    answer: nothing,
    storesAnswer: false,
    handle: deleteAccount,
  },
];
