import { z } from "zod";
import type { SpeedCamera, TrafficIncident } from "../lib/map-package/map-change";
import { storableText } from "./text-schemas";

export const NOTE_MAX_CHARS = 200;
export const PASSWORD_MIN_CHARS = 8;
export const PASSWORD_MAX_CHARS = 128;
export const PLACE_QUERY_MAX_CHARS = 200;
const BBOX_MAX_DEGREES = 5;

export type ApiErrorCode =
  | "badRequest"
  | "notFound"
  | "signInRequired"
  | "wrongCredentials"
  | "emailTaken"
  | "subscriptionRequired"
  | "receiptRefused"
  | "receiptInUse"
  | "reportIdTaken"
  | "unknownMapVersion"
  | "tooManyRequests"
  | "serverError";

export interface FailureAnswer {
  error: { code: ApiErrorCode; message: string };
}

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** Numbers with commas between them, as in `near=-25.4,-49.2`. */
const numberList = z.string().transform((text) => text.split(",").map((part) => (part.trim() ? +part : NaN)));

export const manifestSchema = z.object({
  version: z.string(),
  sizeBytes: z.int().positive(),
  /** SHA-256 of `chunkChecksums` joined by "\n". */
  checksum: sha256Schema,
  /** Absolute. The bytes at one URL never change. */
  url: z.string(),
  areaName: z.string(),
  formatVersion: z.int(),
  chunkBytes: z.int().positive(),
  chunkChecksums: z.array(sha256Schema),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const changesQuerySchema = z.object({ since: z.iso.date().optional() });

export const credentialsSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).pipe(z.email()),
  password: z.string().min(PASSWORD_MIN_CHARS).max(PASSWORD_MAX_CHARS),
});
export type Credentials = z.infer<typeof credentialsSchema>;
export const deleteAccountSchema = credentialsSchema.pick({ password: true });

export const accountSchema = z.object({ id: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type SessionResponse = z.infer<typeof sessionSchema>;

export const REPORT_TYPES = ["roadClosed", "turnRestriction", "name", "speedLimit", "newRoad"] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const reportSchema = z.object({
  /** Chosen by the app, so that a report sent twice is one report. */
  id: z.uuid().toLowerCase().optional(),
  type: z.enum(REPORT_TYPES),
  lat: latitudeSchema,
  lon: longitudeSchema,
  note: storableText(NOTE_MAX_CHARS).default(""),
  /** When the driver tapped the button, which may be long before the report is sent. */
  createdAt: z.iso.datetime({ offset: true }).optional(),
});
export type ReportRequest = z.infer<typeof reportSchema>;

export const reportResponseSchema = z.object({
  id: z.string(),
  status: z.enum(["sent", "accepted", "rejected"]),
});
export type ReportResponse = z.infer<typeof reportResponseSchema>;
export type ReviewStatus = ReportResponse["status"];

export const reportRecordSchema = reportSchema.required().extend(reportResponseSchema.shape);
export type ReportRecord = z.infer<typeof reportRecordSchema>;

export const placesQuerySchema = z.object({
  q: storableText(PLACE_QUERY_MAX_CHARS).min(1),
  near: numberList
    .pipe(z.tuple([latitudeSchema, longitudeSchema]))
    .transform(([lat, lon]) => ({ lat, lon }))
    .optional(),
});

const placedShape = { id: z.string(), lat: latitudeSchema, lon: longitudeSchema };

export const onlinePlaceSchema = z.object({ ...placedShape, name: z.string(), address: z.string() });
export type OnlinePlace = z.infer<typeof onlinePlaceSchema>;

export const PRODUCTS = ["traffic", "speedCameras"] as const;
export type Product = (typeof PRODUCTS)[number];

export const receiptSchema = z.object({
  /** The store that issued it. */
  store: z.string().max(40),
  product: z.enum(PRODUCTS),
  transactionId: storableText(200).min(1),
  purchasedAt: z.iso.datetime({ offset: true }),
});
export type Receipt = z.infer<typeof receiptSchema>;
export const STAND_IN_STORE = "standIn";
export const verifyRequestSchema = z.object({ receipt: receiptSchema });

export const subscriptionSchema = z.object({
  product: z.enum(PRODUCTS),
  state: z.enum(["none", "active", "expired"]),
  expiresAt: z.iso.datetime().nullable(),
});
export type SubscriptionResponse = z.infer<typeof subscriptionSchema>;

/** West, south, east, north, as in GeoJSON. */
const bboxSchema = numberList
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine((box) => box.west <= box.east && box.south <= box.north, "must be west,south,east,north")
  .refine(
    (box) => Math.max(box.east - box.west, box.north - box.south) <= BBOX_MAX_DEGREES,
    `may span at most ${BBOX_MAX_DEGREES} degrees each way`,
  );

export const camerasQuerySchema = z.object({ bbox: bboxSchema });
export const cameraSchema = z.object({
  ...placedShape,
  heading: z.number().optional(),
  limitKmh: z.number().optional(),
}) satisfies z.ZodType<SpeedCamera>;

export const trafficQuerySchema = z.object({
  /** The client's map, which the segment ids belong to. The default is the one in the manifest. */
  mapVersion: z.string().max(100).optional(),
  bbox: bboxSchema.optional(),
});

export const incidentSchema = z.object({
  id: z.string(),
  segmentIds: z.array(z.string()),
  delayS: z.number(),
  validUntil: z.iso.datetime(),
  description: z.string(),
  /** Made up for the demo. */
  isSample: z.boolean(),
}) satisfies z.ZodType<TrafficIncident>;
export type LiveIncident = z.infer<typeof incidentSchema>;
