import { z } from 'zod';
import { MAX_LOGO_BYTES } from '../domain/logo';
import { orgParams } from './common';
import { organization } from './orgs';
import { route } from './route';

const logo = { path: '/orgs/:id/logo', params: orgParams } as const;
const DATA_RULE = 'must be a PNG or JPEG file in base64';

export const getLogo = route({
  ...logo,
  method: 'GET',
  summary: 'The logo',
  access: 'member',
  produces: 'image/png',
});

export const uploadLogo = route({
  ...logo,
  method: 'POST',
  summary: 'Set the logo: a PNG or JPEG of 1 MB or less',
  access: 'admin',
  body: z.object({
    /** Base64, bare or as a data URI. */
    data: z
      .string(DATA_RULE)
      .overwrite((text) => text.replace(/^data:[^,]{0,100},/, ''))
      .min(1, DATA_RULE),
  }),
  // Well above a logo's limit, so that a photograph sent by mistake is told its size.
  bodyLimit: 8 * MAX_LOGO_BYTES,
  reply: organization,
});

export const removeLogo = route({
  ...logo,
  method: 'DELETE',
  summary: 'Remove the logo',
  access: 'admin',
  reply: organization,
});
