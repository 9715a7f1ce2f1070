export const pipelineRoutes = [];
