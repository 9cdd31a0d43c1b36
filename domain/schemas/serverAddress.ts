import { object, string } from 'yup';

const TYPED_ADDRESS = /^(https?:\/\/)?([^\s/#?@]+)([/#?]\S*)?$/i;
/** Plain http is for a development server on the device's own machine only. */
const SAFE_ADDRESS = /^(https:\/\/[\w.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?$/;

/** Takes a bare host name or a whole invite link too, and gives the server's origin. */
export const serverAddressSchema = object({
  address: string()
    .transform((typed: string) =>
      typed
        .trim()
        .replace(TYPED_ADDRESS, (_, scheme: string | undefined, host: string) =>
          `${scheme ?? 'https://'}${host}`.toLowerCase(),
        ),
    )
    .matches(SAFE_ADDRESS)
    .required(),
});
