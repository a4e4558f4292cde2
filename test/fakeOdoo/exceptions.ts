const JSON2_STATUSES = {
  'builtins.AttributeError': 500,
  'builtins.TypeError': 500,
  'builtins.ValueError': 500,
  'odoo.exceptions.AccessDenied': 403,
  'odoo.exceptions.AccessError': 403,
  'odoo.exceptions.MissingError': 404,
  'odoo.exceptions.UserError': 422,
  'odoo.exceptions.ValidationError': 422,
  'psycopg2.OperationalError': 500,
  'werkzeug.exceptions.NotFound': 404,
  'werkzeug.exceptions.Unauthorized': 401,
};

export class OdooException extends Error {
  readonly json2Status: number;

  constructor(name: keyof typeof JSON2_STATUSES, message: string) {
    super(message);
    this.name = name;
    this.json2Status = JSON2_STATUSES[name];
  }

  getPayload() {
    const { name, message } = this;
    return { name, message, arguments: [message], context: {}, debug: 'Traceback (most recent call last): …' };
  }
}
