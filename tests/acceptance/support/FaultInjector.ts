import axios, { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const FAULTS = ['droppedRequest', 'lostResponse', 'serverError', 'unauthorized', 'proxyPage'] as const;

export type Fault = (typeof FAULTS)[number] | 'none';

/** Sits between the app and the real server, and makes chosen requests fail. */
export class FaultInjector {
  private readonly sendRequest = getAdapter('http');
  private queuedFaults: { fault: Fault; urlPattern: RegExp }[] = [];

  constructor() {
    axios.defaults.adapter = (config) => this.handleRequest(config);
  }

  /** Applies each of `faults` to one of the next requests whose URL matches `urlPattern`. */
  queueFaults(faults: Fault[], urlPattern = /./): void {
    this.queuedFaults.push(...faults.map((fault) => ({ fault, urlPattern })));
  }

  clearFaults(): void {
    this.queuedFaults = [];
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    switch (this.takeFault(config.url ?? '')) {
      case 'none':
        return this.sendRequest(config);
      case 'droppedRequest':
        throw new AxiosError('Simulated dropped request');
      case 'lostResponse':
        await Promise.allSettled([this.sendRequest(config)]);
        throw new AxiosError('Simulated lost response');
      case 'serverError':
        return buildResponse(config, 503, '{"code":"server_error","message":""}');
      case 'unauthorized':
        return buildResponse(config, 401, '{"code":"authentication_required","message":""}');
      case 'proxyPage':
        return buildResponse(config, 200, '<html>Under maintenance</html>');
    }
  }

  private takeFault(url: string): Fault {
    const index = this.queuedFaults.findIndex(({ urlPattern }) => urlPattern.test(url));
    return index === -1 ? 'none' : this.queuedFaults.splice(index, 1)[0].fault;
  }
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: string): AxiosResponse {
  return { status, data, statusText: '', headers: {}, config };
}
