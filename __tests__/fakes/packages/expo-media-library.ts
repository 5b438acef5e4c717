import {getPermission, requestPermission} from '../phoneState';

export const getPermissionsAsync = () => getPermission('photos');
export const requestPermissionsAsync = () => requestPermission('photos');
