FROM node:22-slim AS build
WORKDIR /repo
COPY package.json package-lock.json tsconfig.base.json ./
COPY apps/api/package.json apps/api/
COPY packages/crypto/package.json packages/crypto/
COPY packages/shared/package.json packages/shared/
RUN npm ci --workspace @homeport/api --ignore-scripts
COPY packages packages
COPY infra infra
COPY apps/api apps/api
RUN npm run build --workspace @homeport/api \
  && npm ci --workspace @homeport/api --ignore-scripts --omit=dev \
  && mkdir -p apps/api/node_modules

FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /srv/apps/api
COPY --from=build /repo/node_modules /srv/node_modules
COPY --from=build /repo/apps/api/node_modules node_modules
COPY --from=build /repo/apps/api/package.json ./
COPY --from=build /repo/apps/api/dist dist
USER node
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 8080}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "dist/main.js"]
