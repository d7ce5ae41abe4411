# Untried: this image has never been built.
FROM node:24-slim AS build
WORKDIR /shopbell
COPY . .
RUN npm ci && npm pack -w server

FROM node:24-slim
RUN --mount=from=build,source=/shopbell,target=/build npm install --global /build/shopbell-server-*.tgz
USER node
WORKDIR /home/node
ENV HOST=0.0.0.0
EXPOSE 3000
ENTRYPOINT ["shopbell"]
CMD ["serve"]
