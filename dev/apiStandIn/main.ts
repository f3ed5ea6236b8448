import { ApiStandIn } from './ApiStandIn';
import { createStandInServer } from './httpServer';
import { buildSampleIncidents } from './sampleIncidents';

createStandInServer(new ApiStandIn(buildSampleIncidents())).listen({
  port: Number(process.env.PORT),
  host: process.env.LISTEN_ADDRESS?.trim(),
});
