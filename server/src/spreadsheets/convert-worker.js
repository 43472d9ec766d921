// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import { convertBinary } from '@borgar/xlsx-convert';
import { parentPort, workerData } from 'node:worker_threads';

parentPort.postMessage(await convertBinary(workerData.buffer, 'import.xlsx'));
