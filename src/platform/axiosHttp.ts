import axios from 'axios';
import type { HttpPort } from '../services/ports';

export function createAxiosHttp(baseUrl: string): HttpPort {
  const client = axios.create({
    baseURL: baseUrl,
    responseType: 'text',
    // The body is already JSON text, which axios would parse again to check.
    transformRequest: [],
    validateStatus: () => true,
  });
  return {
    async send({ method, path, headers, body, timeoutMs }) {
      const response = await client.request<string>({
        method,
        url: path,
        headers,
        data: body,
        timeout: timeoutMs,
      });
      return { status: response.status, body: response.data };
    },
  };
}
