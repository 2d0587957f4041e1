import http from 'node:http';
import https from 'node:https';
import {buffer} from 'node:stream/consumers';
import {idSchema} from '@mintgauge/core';
import {Client} from 'minio';
import {getErrorCode} from '../database/errorCodes';
import type {ImageStore} from './ImageStore';

/** The client has no timeout of its own. This allows a photo of the maximum size at 8 Mbit/s. */
const DEFAULT_TIMEOUT_MS = 30_000;

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
  /** Bounds each request, including the transfer of its body. */
  timeoutMs?: number;
}

/** Returns a store in an existing, private bucket of any service that implements the S3 protocol. */
export function createS3ImageStore({
  endpoint,
  bucket,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  ...clientOptions
}: S3Options): ImageStore {
  const {protocol, hostname, port} = new URL(endpoint);
  const useSSL = protocol === 'https:';
  const sendRequest = (
    options: http.RequestOptions,
    onResponse: (response: http.IncomingMessage) => void,
  ): http.ClientRequest =>
    (useSSL ? https : http).request(
      {...options, signal: AbortSignal.timeout(timeoutMs)},
      onResponse,
    );
  const client = new Client({
    ...clientOptions,
    endPoint: hostname,
    port: Number(port),
    useSSL,
    transport: {request: sendRequest as typeof http.request},
  });

  return {
    async writeImage(imageId, bytes) {
      await client.putObject(
        bucket,
        idSchema.parse(imageId),
        Buffer.from(bytes),
      );
    },
    async readImage(imageId) {
      try {
        return await buffer(
          await client.getObject(bucket, idSchema.parse(imageId)),
        );
      } catch (error) {
        if (getErrorCode(error) === 'NoSuchKey') {
          return null;
        }
        throw error;
      }
    },
    async deleteImage(imageId) {
      await client.removeObject(bucket, idSchema.parse(imageId));
    },
  };
}
