const REASON_PHRASES = {
  404: 'Not Found',
  409: 'Conflict',
  413: 'Payload Too Large',
  422: 'Unprocessable Entity',
  500: 'Internal Server Error',
};

/** Returns a response whose body has the API's ApiError shape. */
export function createErrorResponse(status, message) {
  return {
    status,
    body: { statusCode: status, error: REASON_PHRASES[status], message },
  };
}
