import { z } from 'zod';
import {
  emailSchema,
  newPasswordSchema,
  personNameSchema,
  pinSchema,
  roleSchema,
  typedLocationSchema,
  userSchema,
} from '../model/account';
import * as field from '../model/fields';
import type { Route } from './route';

export const newUserSchema = z.object({
  email: emailSchema,
  name: personNameSchema,
  role: roleSchema,
  locationCode: typedLocationSchema.nullable(),
  password: newPasswordSchema,
});

const params = z.object({ id: field.id });

export const userRoutes = {
  users: {
    method: 'GET',
    path: '/users',
    summary: "The company's users",
    access: 'supervisor',
    response: z.object({ users: z.array(userSchema) }),
  },
  addUser: {
    method: 'POST',
    path: '/users',
    summary: 'Add a user',
    access: 'supervisor',
    body: newUserSchema,
    response: userSchema,
  },
  updateUser: {
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a user's name, role, location or password, or deactivate them",
    access: 'supervisor',
    params,
    body: newUserSchema.omit({ email: true }).extend({ active: z.boolean() }).partial(),
    response: userSchema,
  },
  issueBadge: {
    method: 'POST',
    path: '/users/:id/badge',
    summary: 'Issue a badge in place of any earlier one; its code is shown only now',
    access: 'supervisor',
    params,
    body: z.object({ pin: pinSchema }),
    response: z.object({ badge: z.string(), user: userSchema }),
  },
  revokeBadge: {
    method: 'DELETE',
    path: '/users/:id/badge',
    summary: "Revoke a user's badge",
    access: 'supervisor',
    params,
    response: userSchema,
  },
} as const satisfies Record<string, Route>;
