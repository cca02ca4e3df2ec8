import {updateUserSchema, userSchema} from '@gallihaat/models/user';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {getUser, updateUserProfile} from './users.service';

export function registerUserRoutes(app: HttpApp, {database}: ServiceContext): void {
  app.get('/me', {schema: {response: {200: userSchema}}}, request =>
    getUser(database, request.userId),
  );

  app.patch('/me', {schema: {body: updateUserSchema, response: {200: userSchema}}}, request =>
    updateUserProfile(database, request.userId, request.body),
  );
}
