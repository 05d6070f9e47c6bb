import { definePublicRoute, defineRoute } from '../../http/defineRoute.ts';
import { runInContext } from '../../runtime.ts';
import { getStaff } from '../staff/service.ts';
import { staffSchema } from '../staff/schemas.ts';
import { loginInputSchema, loginResultSchema, passwordChangeSchema } from './schemas.ts';
import { changePassword, logIn } from './service.ts';
import { revokeSession } from './sessions.ts';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Exchange an email and password for a token',
    body: loginInputSchema,
    response: loginResultSchema,
    // The transaction starts inside the limiter, whose counters must survive its rollback.
    transactionMode: 'autocommit',
    handler: ({ runtime, clientAddress }, { body }) =>
      runtime.limitSignIn({ email: body.email, clientAddress }, () =>
        runInContext(runtime, (context) => logIn(context, body)),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'Revoke the token of this request',
    role: 'supervisor',
    allowsTemporaryPassword: true,
    handler: (context) => revokeSession(context, context.actor.sessionId),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/me/password',
    operationId: 'changePassword',
    summary: "Change the caller's password and revoke their other tokens",
    role: 'supervisor',
    allowsTemporaryPassword: true,
    body: passwordChangeSchema,
    response: staffSchema,
    handler: async (context, { body }) => {
      await changePassword(context, body);
      return getStaff(context.db, context.actor.id);
    },
  }),
];
